import { type NetInfoState, refresh } from "@react-native-community/netinfo";

import { createDeviceNetwork } from "@/services/device/network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  ["wifi", "wifi"],
  ["ethernet", "wifi"],
  ["cellular", "cellular"],
  ["vpn", "cellular"],
  ["unknown", "cellular"],
  ["none", "none"],
])("reports NetInfo's type %s as %s", async (type, expectedType) => {
  jest.mocked(refresh).mockResolvedValue({ type } as NetInfoState);

  expect(await createDeviceNetwork().getType()).toBe(expectedType);
});
