import { v4 as createUuid } from 'uuid';
import { insertRows } from '@/database/sql';
import { addCalendarDays, convertToCalendarDate } from '@/domain/calendarDate';
import type { Customer } from '@/domain/customer';
import type { StopStatus } from '@/domain/round';
import { type Dependencies, getCurrentInstant } from '@/services/dependencies';

interface DemoRound {
  name: string;
  /** Days from today. */
  dayOffset: number;
  stops: [plannedTime: string, businessName: string, status: StopStatus][];
}

const DEMO_ROUNDS: DemoRound[] = [
  {
    name: 'Bologna centre',
    dayOffset: 0,
    stops: [
      ['09:00', 'Alimentari Centrale', 'visited'],
      ['10:00', 'Bottega del Portico', 'planned'],
      ['11:00', 'Osteria del Mulino', 'planned'],
      ['12:15', 'Panificio Aurora', 'planned'],
      ['14:00', 'Drogheria del Sole', 'planned'],
      ['15:00', 'Enoteca Tre Colli', 'planned'],
    ],
  },
  {
    name: 'Via Emilia east',
    dayOffset: 3,
    stops: [
      ['09:30', 'Hotel Belvedere', 'planned'],
      ['11:30', 'Ristorante La Pergola', 'planned'],
      ['14:30', 'Mercato Verde', 'planned'],
    ],
  },
  {
    name: 'Ferrara and the plain',
    dayOffset: -4,
    stops: [
      ['09:00', 'Panificio Aurora', 'visited'],
      ['10:00', 'Trattoria del Fiume', 'skipped'],
      ['11:30', 'Gastronomia del Mercato', 'visited'],
    ],
  },
  {
    name: 'Modena',
    dayOffset: -9,
    stops: [
      ['09:00', 'Osteria del Mulino', 'visited'],
      ['11:00', 'Caffè della Stazione', 'visited'],
    ],
  },
  {
    name: 'Bologna centre',
    dayOffset: -28,
    stops: [
      ['09:00', 'Alimentari Centrale', 'visited'],
      ['10:00', 'Salumeria Due Torri', 'visited'],
      ['11:00', 'Panificio Aurora', 'visited'],
      ['12:00', 'Bottega del Portico', 'skipped'],
    ],
  },
];

export async function insertDemoRounds(dependencies: Dependencies, customers: Customer[]): Promise<void> {
  const today = convertToCalendarDate(dependencies.clock.getCurrentTime());
  const customerIdsByName = Object.fromEntries(customers.map(({ businessName, id }) => [businessName, id]));
  for (const { name, dayOffset, stops } of DEMO_ROUNDS) {
    const roundId = createUuid();
    const stopRows = stops.map(([plannedTime, businessName, status], index) => ({
      id: createUuid(),
      round_id: roundId,
      customer_id: customerIdsByName[businessName],
      planned_time: plannedTime,
      sort_index: index,
      status,
    }));
    await insertRows(dependencies.database, 'rounds', [
      { id: roundId, name, date: addCalendarDays(today, dayOffset), created_at: getCurrentInstant(dependencies) },
    ]);
    await insertRows(dependencies.database, 'round_stops', stopRows);
  }
}
