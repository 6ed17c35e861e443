html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    flex-direction: column;
    /* A drag on a phone selects no text. */
    user-select: none;
}

/* Phones draw neither scroll bars that take up width nor a focus ring on a text field. */
#root * {
    scrollbar-width: none;
}

#root :is(input, textarea) {
    outline: none;
}

/* The web stack hides a covered screen with `display: none`, which makes FlashList measure forever. */
#root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*="safe-area-inset-top"] {
    padding: 44px 0 20px !important;
}

.system-dialog {
    box-sizing: border-box;
    width: 100%;
    max-width: 420px;
    margin-bottom: 0;
    padding: 20px 20px 32px;
    border: 0;
    border-radius: 16px 16px 0 0;
    color-scheme: light dark;
    font:
        15px/1.4 system-ui,
        sans-serif;
}

.system-dialog::backdrop {
    background: rgb(0 0 0 / 45%);
}

.system-dialog h2 {
    margin: 0 0 12px;
    font-size: 18px;
}

.system-dialog dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 8px 16px;
}

.system-dialog dt {
    font-weight: 600;
}

.system-dialog dd {
    margin: 0;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
}

.system-dialog footer {
    display: flex;
    gap: 8px;
    margin-top: 16px;
}

.system-dialog :is(button, input),
.date-time-input {
    box-sizing: border-box;
    width: 100%;
    min-height: 44px;
    color-scheme: light dark;
    font:
        15px system-ui,
        sans-serif;
}
