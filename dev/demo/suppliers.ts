import type { SupplierInput } from '@/domain/supplier';
import type { Emblem, PackageShape } from './illustrations';

type DemoProduct = [
  code: string,
  name: string,
  category: string,
  unitPriceCents: number,
  vatPercent: number,
  packSize: number | null,
  unit: PackageShape,
  color: string,
];

interface DemoSupplier {
  fields: Partial<SupplierInput>;
  logo: [Emblem, string];
  products: DemoProduct[];
}

export const DEMO_SUPPLIERS: DemoSupplier[] = [
  {
    fields: {
      name: 'Frantoio Valverde',
      address: 'Strada degli Ulivi 3, Spoleto',
      vatNumber: '00000000000',
      email: 'sales@example.com',
      commissionPercent: 8,
    },
    logo: ['leaf', '#047857'],
    products: [
      ['OL-750', 'Extra virgin olive oil 750 ml', 'Oils', 1290, 4, 6, 'bottle', '#4D6B22'],
      ['OL-250', 'Lemon olive oil 250 ml', 'Oils', 640, 4, 12, 'bottle', '#A3A52B'],
      ['SG-340', 'Tomato and basil sauce 340 g', 'Sauces', 340, 10, 12, 'jar', '#C0402A'],
      ['SG-180', 'Basil pesto 180 g', 'Sauces', 420, 10, 12, 'jar', '#5C8A3A'],
      ['SG-190', 'Black olive pâté 190 g', 'Sauces', 395, 10, null, 'jar', '#3B3040'],
      ['PA-512', 'Bronze-cut tagliatelle 500 g', 'Pasta', 285, 4, null, 'bag', '#E0A82E'],
      ['PA-530', 'Wholewheat fusilli 500 g', 'Pasta', 260, 4, null, 'bag', '#A9743A'],
      ['AC-250', 'Balsamic vinegar 250 ml', 'Vinegars', 960, 10, 6, 'bottle', '#4A1F35'],
      ['RS-100', 'Carnaroli rice 1 kg', 'Rice', 475, 4, null, 'bag', '#2A5C9C'],
      ['MI-400', 'Acacia honey 400 g', 'Honey', 780, 10, null, 'jar', '#D98E1F'],
    ],
  },
  {
    fields: {
      name: 'Cantina Altacosta',
      address: 'Via delle Vigne 18, Bertinoro',
      vatNumber: '00000000001',
      email: 'orders@example.org',
      commissionPercent: 12,
    },
    logo: ['glass', '#B0123C'],
    products: [
      ['SAN-22', 'Sangiovese Superiore 2022', 'Red', 890, 22, 6, 'bottle', '#6B1530'],
      ['RIS-19', 'Sangiovese Riserva 2019', 'Red', 1750, 22, 6, 'bottle', '#3F0F22'],
      ['ALB-25', 'Albana Secco 2025', 'White', 760, 22, 6, 'bottle', '#C9A83C'],
      ['PIG-25', 'Pignoletto Frizzante', 'Sparkling', 590, 22, 6, 'bottle', '#7E9B4B'],
      ['ROS-25', 'Rosato Brut', 'Sparkling', 1120, 22, 6, 'bottle', '#D9777F'],
    ],
  },
  {
    fields: {
      name: 'Torrefazione Levante',
      address: 'Via del Porto 40, Ravenna',
      vatNumber: '00000000002',
      email: 'office@example.net',
      commissionPercent: 6.5,
    },
    logo: ['cup', '#92400E'],
    products: [
      ['CF-100', 'Espresso blend beans 1 kg', 'Beans', 2190, 22, null, 'bag', '#5A3622'],
      ['CF-120', 'Ethiopia single origin 1 kg', 'Beans', 3150, 22, null, 'bag', '#B5532A'],
      ['CF-250', 'Moka ground coffee 250 g', 'Ground', 560, 22, 20, 'bag', '#1F5F6B'],
      ['CH-500', 'Drinking chocolate 500 g', 'Chocolate', 1080, 10, null, 'jar', '#47281B'],
    ],
  },
];
