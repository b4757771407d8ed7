<h2>1. The contract</h2>
<p>
  Arnika Energie GmbH supplies your household with electricity from renewable
  sources. The contract is concluded when we confirm your order by e-mail.
</p>
<h2>2. The switch</h2>
<p>
  You authorise us to cancel your previous contract. Supply begins on the date
  that the grid operator confirms, which can be later than you asked for. If the
  switch is rejected, this contract ends at no cost.
</p>
<h2>3. Prices</h2>
<p>
  You pay a monthly base fee and a unit price for each kWh. All prices include
  taxes, levies and grid fees.
</p>
<p>
  On the dynamic tariff the unit price is each hour's day-ahead market price
  plus a fixed component. It has no upper limit unless you add a price cap.
</p>
<h2>4. Deposits and invoices</h2>
<p>
  We collect a deposit on the 1st of each month of supply. After every twelve
  months, and when the contract ends, we set your deposits against your actual
  cost. The balance is due or refunded 14 days later. We announce each direct
  debit at least one day ahead.
</p>
<h2>5. Meter readings</h2>
<p>
  Unless a smart meter sends them, you give us a reading at the start of supply
  and at the end of each billing period. We may estimate a closing reading that
  is missing after 14 days.
</p>
<h2>6. Term and cancellation</h2>
<p>
  There is no minimum term. You can cancel at any time to the end of the current
  month, in the app or in text form.
</p>
<h2>7. Power cuts</h2>
<p>
  Claims that arise from a fault in the grid are made against the grid operator.
</p>
<h2>8. Complaints</h2>
<p>
  We answer a complaint within four weeks. If we cannot resolve it, you can turn
  to Schlichtungsstelle Energie e. V., Friedrichstraße 133, 10117 Berlin.
</p>
