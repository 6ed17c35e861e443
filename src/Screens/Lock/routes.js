import { PasswordScreen } from "./PasswordScreen";

export const LOCK_ROUTES = { Password: PasswordScreen };
