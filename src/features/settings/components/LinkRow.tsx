import { List } from "react-native-paper";

interface Props {
  title: string;
  description?: string;
  icon: string;
  onPress(): void;
  testID: string;
}

export const LinkRow = ({ icon, ...row }: Props) => (
  <List.Item
    {...row}
    role="button"
    titleNumberOfLines={2}
    left={(props) => <List.Icon {...props} icon={icon} />}
    right={(props) => <List.Icon {...props} icon="chevron-right" />}
  />
);
