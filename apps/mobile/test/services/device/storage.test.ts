import { deviceStorage } from "@/services/device/storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

test("stores a value of 2,000,000 bytes", async () => {
  await deviceStorage.setItem("count", "a".repeat(2_000_000));

  expect(await deviceStorage.getItem("count")).toHaveLength(2_000_000);
});

test("refuses a value whose UTF-8 encoding Android could not read back", async () => {
  const twoByteCharacters = "ж".repeat(1_000_001);

  await expect(deviceStorage.setItem("count", twoByteCharacters)).rejects.toThrow(RangeError);
});
