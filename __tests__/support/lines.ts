export const FOOLS_MATE = "f3 e5 g4 Qh4#";

export const STALEMATE =
  "e3 a5 Qh5 Ra6 Qxa5 h5 h4 Rah6 Qxc7 f6 Qxd7+ Kf7 Qxb7 Qd3 Qxb8 Qh7 Qxc8 Kg6 Qe6";

/** Leaves White a king and a rook, Black a bare king, and White to move. */
export const BARE_BLACK_KING =
  "e4 d5 exd5 Qxd5 Bd3 Qxa2 Bxh7 Qxb1 Bxg8 Qxc2 Bxf7+ Kxf7 Rxa7 Qxc1 Rxb7 Rxh2 Rxb8 Rxg2 Qxc1 Rxg1+ Rxg1 Rxb8 Qxc7 Rxb2 Qxc8 Rxd2 Qxf8+ Kxf8 Rxg7 Rxf2 Rxe7 Re2+ Rxe2 Kg8";

/** Brings the first position back once. */
export const SHUFFLE = "Nf3 Nf6 Ng1 Ng8";

/** White's pawn on b7 can take the rook on a8. */
export const BEFORE_PROMOTION = "a4 h6 a5 h5 a6 h4 axb7 h3";
