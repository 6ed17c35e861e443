body {
    margin: 0;
    color-scheme: light dark;
    background: light-dark(#dde4ed, #1c2530);
    color: light-dark(#14202e, #edf2f8);
    font:
        14px system-ui,
        sans-serif;
}

header,
main {
    display: flex;
    justify-content: safe center;
    gap: 32px;
    padding: 12px 24px;
}

header {
    align-items: center;
}

h1,
h2 {
    margin: 0;
    font-size: 16px;
}

section {
    display: flex;
    gap: 16px;
}

iframe {
    max-height: calc(100vh - 100px);
    border: 8px solid #0b1016;
    border-radius: 40px;
    background: Canvas;
}

iframe[inert] {
    opacity: 0.4;
}

aside {
    display: flex;
    flex-direction: column;
    gap: 10px;
    width: 140px;
    padding-top: 24px;
}

label {
    display: flex;
    align-items: center;
    gap: 6px;
}

button {
    padding: 8px 12px;
    border: 1px solid light-dark(#b6c2d0, #44546a);
    border-radius: 8px;
    background: light-dark(#ffffff, #263444);
    color: inherit;
    font: inherit;
    cursor: pointer;
}
