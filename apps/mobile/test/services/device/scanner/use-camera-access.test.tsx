import { act, renderHook } from "@testing-library/react-native";

import { useCameraAccess } from "@/services/device/scanner/use-camera-access";

const mockUseCameraPermission = jest.fn();
const mockGetDefaultCameraDevice = jest.fn();

// The library loads native code on import.
jest.mock("react-native-vision-camera", () => ({
  useCameraPermission: () => mockUseCameraPermission(),
  getDefaultCameraDevice: () => mockGetDefaultCameraDevice(),
}));

async function renderCameraAccess({
  hasPermission = false,
  canRequestPermission = false,
  device = Promise.resolve<object | undefined>({ hasTorch: true }),
}) {
  mockUseCameraPermission.mockReturnValue({
    hasPermission,
    canRequestPermission,
    requestPermission: async () => false,
  });
  mockGetDefaultCameraDevice.mockReturnValue(device);
  const { result } = await renderHook(useCameraAccess);
  return result;
}

test.each([
  { hasPermission: true, canRequestPermission: false, expectedStatus: "granted" },
  { hasPermission: false, canRequestPermission: true, expectedStatus: "undetermined" },
  { hasPermission: false, canRequestPermission: false, expectedStatus: "blocked" },
])("reports a permission that is $expectedStatus", async ({ expectedStatus, ...permission }) => {
  const access = await renderCameraAccess(permission);

  expect(access.current.status).toBe(expectedStatus);
});

test("reports a refusal that can be requested again as denied", async () => {
  const access = await renderCameraAccess({ canRequestPermission: true });

  await act(() => access.current.requestPermission());

  expect(access.current.status).toBe("denied");
});

test("reports a device without a back camera as unavailable", async () => {
  const access = await renderCameraAccess({
    hasPermission: true,
    device: Promise.resolve(undefined),
  });

  expect(access.current.status).toBe("unavailable");
});

test("does not report a camera that is still loading as unavailable", async () => {
  const access = await renderCameraAccess({ hasPermission: true, device: new Promise(() => {}) });

  expect(access.current.status).toBe("granted");
});
