<ul>
  <li>Messages that you sent stay in the other members' chats, shown as from "Deleted user", as do the place and time of your meetups.</li>
  <li>If someone reported you, the report's snapshot (your profile, your photos and the last {{ snapshot_message_count }} shared messages) is kept until {{ evidence_days }} days after a moderator resolves it. Reports that you made are kept for the same time.</li>
  <li>A keyed hash of your sign-in identity is kept for {{ identity_days }} days, or for as long as a report about you is open or a ban stands. It can't be turned back into your address; it only stops a banned person from signing up again.</li>
</ul>
