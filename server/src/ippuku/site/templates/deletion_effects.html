<h3>Removed straight away</h3>
<ul>
  <li>Your profile, photos, email address and birth date</li>
  <li>Your swipes, your list of blocked people, bonus matchas and free days</li>
  <li>Your sign-in on every phone. Upcoming plans are cancelled</li>
</ul>
<h3>Kept</h3>
<ul>
  <li>Messages and plans you sent, which the other person sees as from “Deleted member”</li>
  <li>Reports, with the profile as it was when reported, and moderators’ decisions. Reported photos are kept only until the review</li>
  <li>Records of purchases, so that you can restore unused time</li>
  <li>A one-way fingerprint of your sign-in. If you join again, it carries over any warning, suspension, ban or age refusal, reports, other people’s blocks, today’s matcha count and the code you joined with</li>
</ul>
