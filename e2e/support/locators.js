/** Role locators within `scope`, a page or a locator. A string `name` must match exactly. */
const createRoleLocator = role => (scope, name) => scope.getByRole(role, { name, exact: true });

export const getButton = createRoleLocator("button");
export const getRadio = createRoleLocator("radio");
export const getTextbox = createRoleLocator("textbox");
export const getHeading = createRoleLocator("heading");
export const getSheet = createRoleLocator("dialog");

/** Presses the button `label` of the open confirmation. */
export const answerDialog = (page, label) =>
    getButton(page.getByRole("alertdialog"), label).click();

/** Fills each textbox of `textsByLabel`. */
export const fillFields = async (scope, textsByLabel) => {
    for (const [label, text] of Object.entries(textsByLabel)) {
        await getTextbox(scope, label).fill(text);
    }
};
