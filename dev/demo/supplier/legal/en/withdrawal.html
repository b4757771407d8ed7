<h2>Your right</h2>
<p>
  You can withdraw from your contract within 14 days of the day on which it was
  concluded. You need not give a reason.
</p>
<h2>How to withdraw</h2>
<p>
  Choose "Withdraw from contract" in the app's Profile; we confirm the date and
  time at once by e-mail. You can also send a clear statement to Arnika Energie
  GmbH, Musterstraße 12, 10115 Berlin, hallo@arnika.example, +49 30 23125 100.
  Sending it before the period ends is enough.
</p>
<h2>What happens next</h2>
<p>
  We refund what you have paid, free of charge. If you asked for supply to begin
  within the withdrawal period, you pay for the electricity supplied until you
  withdrew.
</p>
<h2>A form that you can use</h2>
<p>I withdraw from my contract for the supply of electricity.</p>
<ul>
  <li>Ordered on:</li>
  <li>Name:</li>
  <li>Address:</li>
  <li>Date, and signature if on paper:</li>
</ul>
