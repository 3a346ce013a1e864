<h3>Removed straight away</h3>
<ul>
  <li>Your profile, photos, email address and birth date</li>
  <li>Your swipes, your list of blocked people, bonus matchas and free days</li>
  <li>Your sign-in on every phone. Upcoming plans are cancelled</li>
</ul>
<h3>Kept</h3>
<ul>
  <li>Your matches and the messages and plans you sent, which the other person sees as from “Deleted member”</li>
  <li>Reports by you and about you, with the profile as it was when reported, and moderators’ decisions. Reported photos are kept only until the review</li>
  <li>Records of purchases, so that you can restore unused time, and when you joined and were last active</li>
  <li>One-way fingerprints of your sign-in and email address. If you join again, they let us carry over any warning, suspension, ban or age refusal, reports, other people’s blocks, today’s matcha count and the code you joined with</li>
</ul>
