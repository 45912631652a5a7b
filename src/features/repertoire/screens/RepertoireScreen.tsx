export const RepertoireScreen = () => null;
