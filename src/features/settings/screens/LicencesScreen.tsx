export const LicencesScreen = () => null;
