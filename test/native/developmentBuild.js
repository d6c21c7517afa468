// jest-expo identifies as Expo Go, where libraries replace or restrict their native modules.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
