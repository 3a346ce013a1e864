/* The public pages. */

.site {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 24px;
  max-width: 760px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 16px;
}

.site-brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 800;
  text-decoration: none;
}

.site footer {
  padding: 12px 0;
  border-top: 1px solid var(--border);
}

.site footer nav {
  display: grid;
  grid-template-columns: repeat(4, auto);
  justify-content: start;
  gap: 0 24px;
}

.site footer nav a {
  padding: 12px 0;
}

.site footer p {
  margin-top: 8px;
}

.site main > .muted {
  margin-top: -8px;
}

.site .banner a {
  color: inherit;
}

.site-article {
  padding: clamp(20px, 5vw, 32px);
}

.site-article > * + *,
.site-article li + li {
  margin-top: 8px;
}

.site-article > * + h2 {
  margin-top: 28px;
}

.site-article h3,
.site-article dd + dt {
  margin-top: 12px;
}

.site-article ul {
  padding-left: 20px;
}

.site-article dt {
  font-weight: 700;
}

@media (width < 520px) {
  .site footer nav {
    grid-template-columns: repeat(2, auto);
  }
}
