<resources>
    <string name="app_name">ChessClockScoresheet</string>
</resources>
