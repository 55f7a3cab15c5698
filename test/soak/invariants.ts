const selectOverlaps = (party, startColumn) => `
  select id, ${party} from (
    select id, ${party}, ${startColumn} as start_time,
      lag(ended_at) over (partition by ${party} order by ${startColumn}, ended_at) as previous_end
    from trips where ${party} is not null
  ) ordered where start_time < previous_end`;

/** Rules that hold once the servers have finished their background work. Each query selects violations. */
export const completionQueries = {
  'no trip stuck': `select id, status, awaits_card from trips where ended_at is null`,
  'no offer stuck': `select id from offers where outcome is null`,
  'no reservation stuck': `select booking_id, problem from reservations where outcome is null`,
  'no job stuck': `select kind, payload, attempts from jobs`,
};

/** Each query selects the rows that violate its rule. */
export const invariantQueries = {
  ...completionQueries,
  'no cab on two trips': selectOverlaps('driver_id', 'accepted_at'),
  'no rider on two trips': selectOverlaps('rider_id', 'requested_at'),
  'no reservation dropped in silence': `
    select booking_id, outcome from reservations
    where not case outcome
      when 'missed' then exists (select from attention_items where subject_id = booking_id)
      else exists (
        select from trips where trips.booking_id = reservations.booking_id and status = outcome
      )
    end`,
  'each status entered once': `
    select trip_id, kind from trip_events
    where kind in (
      'requested', 'accepted', 'arriving', 'arrived', 'in_progress',
      'completed', 'cancelled', 'no_driver'
    )
    group by trip_id, kind having count(*) > 1`,
  'one receipt per charged trip': `
    select trips.id, status, count(receipts.number) as receipt_count
    from trips left join receipts on receipts.trip_id = trips.id
    group by trips.id
    having count(receipts.number) not between
      (status = 'completed')::int and (status = 'completed' or cancelled_by is not distinct from 'rider')::int`,
  'no gap in receipt numbers': `select max(number) from receipts having max(number) <> count(*)`,
  'ledger equal to receipts': `
    select trip_id, total_cents from receipts
    where total_cents is distinct from (
      select sum(amount_cents) from ledger
      where ledger.trip_id = receipts.trip_id and kind in ('fare', 'cancel_fee', 'tax')
    )`,
  'no trip overpaid': `
    select trip_id, sum(amount_cents) from ledger group by trip_id having sum(amount_cents) < 0`,
  'every unpaid balance on the board': `
    select trips.id from ledger join trips on trips.id = ledger.trip_id
    group by trips.id
    having sum(amount_cents) > 0 and not exists (
      select from attention_items
      where subject_id in (trips.id, trips.booking_id) and cleared_at is null
        and attention_items.kind in ('payment_failed', 'fee_owing')
    )`,
  'no charge failed on a valid card': `
    select payments.id from payments join cards on cards.id = card_id
    where state in ('failed', 'declined') and last4 = '4242'`,
  'every payment settled': `
    select id, state from payments where state in ('pending', 'needs_authentication', 'authorized')
    union all select id, state from refunds where state = 'pending'`,
};
