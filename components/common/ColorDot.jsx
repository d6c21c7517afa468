import { View } from "react-native";

export default function ColorDot({ color, size = 10 }) {
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor: color }} />;
}
