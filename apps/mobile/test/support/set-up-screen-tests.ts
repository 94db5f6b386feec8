import "@shopify/flash-list/jestSetup";
import failOnConsole from "jest-fail-on-console";

failOnConsole();

// React's development build records a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
