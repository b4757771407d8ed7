<h2>Who is responsible</h2>
<p>Arnika Energie GmbH, Musterstraße 12, 10115 Berlin, hallo@arnika.example.</p>
<h2>What we store, and why</h2>
<p>To fulfil your contract (GDPR Art. 6(1)(b)) we store:</p>
<ul>
  <li>your name, e-mail address, supply address and payment method,</li>
  <li>meter readings, photos and smart-meter consumption,</li>
  <li>invoices, payments, referrals and store orders,</li>
  <li>your chat with our support team,</li>
  <li>the state and settings of devices that you connect.</li>
</ul>
<p>The app contains no advertising and no tracking.</p>
<h2>Who receives it</h2>
<p>
  Your previous supplier, the grid and metering operators, and our bank or card
  processor receive what their task needs. A solar partner receives your contact
  details only with your consent.
</p>
<h2>How long we keep it</h2>
<p>
  Until you delete your account. Contracts, invoices and payment records, with
  the accounts and mandates that they used, are kept for as long as tax and
  commercial law require.
</p>
<h2>Your rights</h2>
<p>
  In the app's Profile you can correct your data, export it and delete your
  account. You can also object to or restrict processing, withdraw a consent,
  and complain to a data protection authority.
</p>
