.frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 72px);
  padding: 0 16px;
  background: #e9e3d9;
  color: #1c1a17;
}

.frame iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #1c1a17;
  border-radius: 52px;
  background: #1c1a17;
  box-shadow: 0 24px 60px rgb(28 26 23 / 25%);
}

.frame aside {
  max-width: 420px;
  max-height: 100vh;
  overflow-y: auto;
}

.frame h1 {
  margin: 16px 0 0;
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.75px;
}

.frame p {
  margin: 4px 0 20px;
  color: #5c554b;
  font-size: 14px;
}

.frame fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}

.frame legend {
  padding: 0 0 6px;
  color: #5c554b;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.frame button {
  padding: 9px 12px;
  border: 0;
  border-radius: 18px;
  background: white;
  color: inherit;
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}

.frame button:active,
.frame button[aria-pressed='true'] {
  background: #1c1a17;
  color: white;
}
