export const JoinClubScreen = () => null;
