import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { List } from "@/ui/list";

function NameList({ names }: { names: string[] }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />
    </SafeAreaInsetsContext>
  );
}

test("ignores a row's layout event that arrives after the row was removed", async () => {
  jest.useFakeTimers();
  await render(<NameList names={["Gauze", "Gloves"]} />);
  const handleLayout = screen.getByText("Gloves").parent?.props.onLayout;
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 56 } } };

  await screen.rerender(<NameList names={["Gauze"]} />);

  expect(() => handleLayout(layoutEvent)).not.toThrow();
});
