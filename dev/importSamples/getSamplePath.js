import { join } from "node:path";

export const getSamplePath = name => join(__dirname, name);
