import { EditorScreen } from "./EditorScreen";

export const EDITOR_ROUTES = { Editor: EditorScreen };
