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
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}

.site footer nav a {
  padding: 12px 0;
}

.site .banner a {
  color: inherit;
}

.site-hero {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding-bottom: 24px;
  text-align: center;
}

.site-hero img {
  padding: 32px;
  border-radius: 50%;
  background: var(--matcha-surface);
}

.site-hero h1 {
  font-size: clamp(1.75rem, 7vw, 2.5rem);
  text-wrap: balance;
}

.site-hero p {
  max-width: 32em;
  font-size: 1.125rem;
}

.site-features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}

.site-features .icon-circle {
  width: 48px;
  height: 48px;
  margin-bottom: 12px;
  font-size: 1.125rem;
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
