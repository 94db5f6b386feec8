import { parseApiUrl } from "@/api/api-url";

test("accepts an HTTPS URL", () => {
  expect(parseApiUrl("https://api.parline.example")).toBe("https://api.parline.example");
});

test.each([
  ["http://api.parline.example", 'received "http://api.parline.example"'],
  ["", 'received ""'],
  [undefined, "received undefined"],
])("refuses %p, and names the setting and its value", (value, expectedDetail) => {
  expect(() => parseApiUrl(value)).toThrow(
    `EXPO_PUBLIC_API_URL must be an https:// URL, ${expectedDetail}`,
  );
});
