import { disposeTestPlatforms } from "./createTestPlatform";

afterAll(disposeTestPlatforms);
