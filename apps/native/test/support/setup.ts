import { setDeviceLocale } from "./device";

// React Navigation's drawer reads this deprecated export once in every test file.
const logWarning = console.warn;
console.warn = (...details) => {
  if (!String(details[0]).startsWith("InteractionManager")) logWarning(...details);
};

beforeEach(() => {
  jest.clearAllMocks();
  setDeviceLocale();
});
