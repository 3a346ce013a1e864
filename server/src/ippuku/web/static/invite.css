.invite-ticket {
  display: grid;
  justify-items: center;
  padding: 16px;
  border-radius: 20px;
  background: var(--primary);
  color: var(--surface);
}

.invite-ticket strong {
  font-size: clamp(1.5rem, 8vw, 2rem);
  font-weight: 800;
  letter-spacing: 0.12em;
  overflow-wrap: anywhere;
  user-select: all;
}
