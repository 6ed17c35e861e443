/** Creates an element with the given DOM `properties`. A string child becomes a text node. */
export const createElement = (tagName, properties, ...children) => {
    const element = Object.assign(document.createElement(tagName), properties);
    element.append(...children);
    return element;
};

/**
 * Shows a dialog that stands for a screen of the operating system. Resolves to the label of the
 * pressed button, or to `""` on Escape or when `signal` aborts.
 */
export const showDialog = ({ title, content = [], buttonLabels = [], signal }) =>
    new Promise(resolve => {
        const buttons = buttonLabels.map(label =>
            createElement("button", { onclick: () => dialog.close(label) }, label),
        );
        const dialog = createElement(
            "dialog",
            { className: "system-dialog", ariaLabel: title },
            createElement("h2", {}, title),
            ...content,
            createElement("footer", {}, ...buttons),
        );
        dialog.onclose = () => {
            dialog.remove();
            resolve(dialog.returnValue);
        };
        signal?.addEventListener("abort", () => dialog.close());
        document.body.append(dialog);
        dialog.showModal();
    });
