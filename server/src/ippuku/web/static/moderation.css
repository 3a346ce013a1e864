/* The console's report and member pages. */

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 350px;
  align-items: start;
  gap: 16px;
}

/* The decision stays in view beside a long chat. */
.columns > :last-child {
  position: sticky;
  top: 16px;
}

.columns h2 {
  overflow-wrap: anywhere;
}

.columns .card {
  gap: 12px;
}

.member-link {
  display: flex;
  align-items: center;
  gap: 12px;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--highlight);
  color: var(--primary);
  object-fit: cover;
}

.pinned {
  padding: 20px;
  border-radius: 20px;
  background: var(--treat-surface);
}

.pinned h2 {
  flex-wrap: nowrap;
  gap: 8px;
  color: var(--treat);
}

.pinned ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 250px), 1fr));
  gap: 12px;
  padding: 0;
  list-style: none;
}

.pinned .member-link {
  height: 100%;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
  overflow-wrap: anywhere;
}

.pinned small {
  display: block;
  color: var(--text-secondary);
  font-weight: 500;
}

.note-excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.member-search .field {
  flex-basis: 180px;
  flex-grow: 100;
  max-width: 420px;
}

blockquote {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--background);
}

.profile-name {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(120px, 45%), 1fr));
  gap: 12px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.photo {
  display: grid;
  place-items: center;
  width: 100%;
  border-radius: 16px;
  aspect-ratio: 4 / 5;
  background: var(--background);
  object-fit: contain;
}

.photo-option {
  position: relative;
  cursor: pointer;
}

.photo-option input {
  position: absolute;
  top: 8px;
  left: 8px;
  width: 24px;
  height: 24px;
  accent-color: var(--danger);
}

.photo-option :checked + .photo {
  outline: 3px solid var(--danger);
}

.decisions {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 8px 12px;
}

.decisions .button {
  justify-content: start;
  padding-inline: 16px;
}

.decisions p {
  line-height: 1.25;
}

.divided-list {
  padding: 0;
  list-style: none;
}

.divided-list li + li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}

.transcript {
  display: grid;
  gap: 12px;
  padding: clamp(10px, 3vw, 16px);
  border-radius: 16px;
  background: var(--background);
  list-style: none;
}

.transcript li {
  display: grid;
  justify-items: start;
  gap: 2px;
}

.transcript li > .muted {
  font-size: 0.75rem;
}

.transcript .from-reporter {
  justify-items: end;
}

.bubble {
  max-width: 90%;
  padding: 8px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--surface);
}

.from-reporter .bubble {
  border-radius: 18px 18px 6px;
  background: var(--primary);
  color: var(--surface);
}

.transcript .plan {
  background: var(--matcha-surface);
  color: var(--text);
}

.plan .caption {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--matcha);
}

@media (width < 1080px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
