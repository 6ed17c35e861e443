import { ItemEditorScreen } from "./ItemEditorScreen";
import { ItemsScreen } from "./ItemsScreen";

export const ITEMS_ROUTES = { Items: ItemsScreen, ItemEditor: ItemEditorScreen };
