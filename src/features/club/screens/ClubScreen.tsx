export const ClubScreen = () => null;
