.dev-toggle,
.dev-panel {
  position: fixed;
  left: 50%;
  z-index: 10000;
  transform: translateX(-50%);
  color: #fcf9f4;
  background: #4a382e;
}

.dev-toggle {
  top: 0;
  padding: 0 12px;
  border: 0;
  border-radius: 0 0 8px 8px;
  font: 700 9px/13px system-ui;
  letter-spacing: 1px;
  cursor: pointer;
}

.dev-panel {
  top: 18px;
  box-sizing: border-box;
  width: min(360px, 100vw - 16px);
  max-height: 80vh;
  padding: 12px 16px;
  overflow-y: auto;
  border-radius: 16px;
  box-shadow: 0 8px 24px rgba(0, 0, 0, 0.3);
  font: 12px/18px system-ui;
}

.dev-panel h2 {
  margin: 12px 0 4px;
  font-size: 12px;
  color: #f0c5c9;
}

.dev-panel ul {
  margin: 0;
  padding: 0;
}

.dev-panel label,
.dev-panel li {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 3px 0;
  white-space: pre-line;
}

.dev-panel :is(select, button, a) {
  display: inline-block;
  padding: 3px 10px;
  border: 0;
  border-radius: 999px;
  color: #4a382e;
  background: #fcf9f4;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.dev-panel a {
  margin: 0 6px 6px 0;
}
