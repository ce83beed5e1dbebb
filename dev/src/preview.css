.preview {
  display: flex;
  flex: 1;
  min-height: 0;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: #dde3ea;
}
.phone {
  display: flex;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: hidden;
  border-radius: 32px;
  box-shadow: 0 12px 40px #0f172a33;
}
/* A multiline TextInput grows with its text on a phone. */
.phone textarea {
  field-sizing: content;
}
.panel {
  box-sizing: border-box;
  width: 340px;
  height: min(844px, 100vh - 32px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
  color: #0f172a;
  font:
    14px Inter_400Regular,
    sans-serif;
  accent-color: #15803d;
}
.panel h1 {
  margin: 0;
  font:
    18px Inter_700Bold,
    sans-serif;
}
.panel h2 {
  margin: 20px 0 4px;
  color: #526077;
  font:
    12px Inter_700Bold,
    sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.panel p {
  margin: 4px 0;
  color: #526077;
  font-size: 13px;
}
.panel .control {
  display: flex;
  min-height: 34px;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.panel input:not([type="checkbox"]),
.panel select {
  box-sizing: border-box;
  width: 116px;
  padding: 4px 8px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
.panel button {
  width: 100%;
  margin-top: 6px;
  padding: 8px;
  border: 0;
  border-radius: 8px;
  background: #dcfce7;
  color: #14532d;
  font:
    14px Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}
.handle {
  display: none;
}

@media (max-width: 800px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .panel {
    position: fixed;
    inset: 0;
    z-index: 1;
    display: none;
    width: auto;
    height: auto;
    border-radius: 0;
  }
  .panel.open {
    display: block;
  }
  /* The header leaves its last 12 points free of controls. */
  .handle {
    position: fixed;
    top: 12px;
    right: 0;
    z-index: 2;
    display: block;
    width: 10px;
    height: 40px;
    padding: 0;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #94a3b8;
    cursor: pointer;
  }
}
