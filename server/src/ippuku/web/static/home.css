/* The home page. */

.hero {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  align-items: center;
  gap: 24px 32px;
  padding-bottom: 8px;
}

.hero h1 {
  font-size: clamp(2rem, 9vw, 2.5rem);
  line-height: 1.1;
}

.hero .stack {
  gap: 12px;
}

.hero .stack > .muted {
  font-size: 1.125rem;
}

.hero-chat {
  display: grid;
  gap: 12px;
  padding: clamp(16px, 6vw, 28px);
  border-radius: 24px;
  background: var(--matcha-surface);
}

.hero-bubble {
  justify-self: start;
  max-width: 85%;
  padding: 10px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--surface);
  line-height: 1.35;
}

.hero-bubble.own {
  justify-self: end;
  border-radius: 18px 18px 6px;
  background: var(--primary);
  color: var(--surface);
}

.hero-plan {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  padding: 16px;
  line-height: 1.3;
}

.hero-plan .logo-disc {
  padding: 10px;
}

.hero-plan .button {
  grid-column: 1 / -1;
  pointer-events: none;
}

.features {
  display: grid;
  gap: 16px;
}

.features .card {
  display: flex;
  gap: 12px 16px;
}

.features .icon-circle {
  flex: none;
  width: 48px;
  height: 48px;
  font-size: 1.125rem;
}

@media (width >= 720px) {
  .features {
    grid-template-columns: repeat(3, 1fr);
  }

  .features .card {
    flex-direction: column;
  }
}
