:root {
  color-scheme: light dark;
  --background: #f6f3ee;
  --card: #fff;
  --foreground: #1c1917;
  --secondary: #665e55;
  --outline: #8a8176;
  --accent: #b5432a;
  --on-accent: #fff;
  --notice: #fbf0d7;
  --error: #b3202f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121110;
    --card: #1e1c1a;
    --foreground: #f5f1ea;
    --secondary: #b0a79c;
    --outline: #80786e;
    --accent: #f58e6b;
    --on-accent: #22100a;
    --notice: #33280f;
    --error: #ff959b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 26rem;
  margin: auto;
  padding: 1.25rem;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.4rem;
  margin-bottom: 1.5rem;
  font-size: 1.35rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

header img {
  width: 2rem;
}

main,
form {
  display: grid;
  gap: 0.75rem;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.03em;
}

p {
  color: var(--secondary);
}

a {
  color: var(--accent);
}

label,
ul {
  text-align: start;
}

label {
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 3.25rem;
  padding: 0 1rem;
  border: 1px solid var(--outline);
  border-radius: 1rem;
  background: var(--card);
  font: inherit;
}

.photo {
  width: 15rem;
  height: 18.75rem;
  margin: 0 auto 0.75rem;
  border-radius: 7.5rem 7.5rem 1rem 1rem;
  object-fit: cover;
}

button,
.button {
  padding: 0.875rem 1.5rem;
  border: 0;
  border-radius: 2rem;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.code {
  padding: 0.75rem;
  border-radius: 1rem;
  background: var(--card);
  color: var(--foreground);
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: 0.2em;
  user-select: all;
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 1rem;
  background: var(--notice);
  color: var(--foreground);
  font-size: 0.875rem;
}

.error {
  color: var(--error);
}

section {
  margin-top: 0.75rem;
  text-align: start;
}

h2 {
  font-size: 1.125rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 1rem;
  margin-top: 0.75rem;
}
