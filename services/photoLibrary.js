import { launchImageLibraryAsync } from "expo-image-picker";

// The system picker runs outside the app and needs no permission.
export const photoLibrary = {
  async pickImages(selectionLimit) {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit
    });
    return canceled ? [] : assets.map((asset) => asset.uri);
  }
};
