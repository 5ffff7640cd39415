export const assets = {
  'editor/regular.ttf': '@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf',
  'editor/bold.ttf': '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
};
