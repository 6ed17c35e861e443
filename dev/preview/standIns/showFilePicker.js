import { createElement } from "./showDialog";

export const showFilePicker = async () => {
    const input = createElement("input", { type: "file", hidden: true });
    document.body.append(input);
    await new Promise(resolve => {
        input.onchange = resolve;
        input.oncancel = resolve;
        input.click();
    });
    input.remove();

    const [file] = input.files;
    return file ? { name: file.name, content: new Uint8Array(await file.arrayBuffer()) } : null;
};
