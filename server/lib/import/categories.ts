import type { Category } from '@/shared/records/kinds/expenses';
import { fold } from '@/shared/search';

export type RowCategory = Category | 'payment';

/** Words from Splitwise's categories and their usual translations, by the nearest of ours. */
const WORDS: Record<RowCategory, string> = {
  payment: `payment repayment zahlung pago paiement pagamento betaling betalning płatność
    pembayaran ödeme платеж 支払い 支払 付款 การชำระเงิน`,
  rent: `rent mortgage miete hypothek alquiler renta hipoteca loyer hypothèque affitto mutuo
    aluguel huur hypotheek hyra czynsz sewa 家賃`,
  groceries: `groceries lebensmittel comestibles alimentos supermercado courses épicerie
    alimentari mercado boodschappen livsmedel matvaror 食料品`,
  dining: `dining food liquor restaurant essen alkohol restaurante restaurantes comida licor
    alcool ristorante eten restaurang 外食`,
  travel: `travel transportation transport bicycle bus train car fuel hotel parking plane taxi
    fahrrad zug auto benzin parken flugzeug transporte bicicleta tren coche gasolina
    estacionamiento avión vélo voiture essence trasporti treno benzina aereo trem carro avião
    vervoer trein vliegtuig tåg flyg`,
  utilities: `utilities cleaning electricity heat trash internet water nebenkosten strom heizung
    müll wasser reinigung electricidad calefacción basura agua limpieza électricité chauffage
    eau elettricità riscaldamento acqua eletricidade elektriciteit vatten`,
  other: `general other uncategorized allgemein sonstiges otro otros autre generale altro geral
    algemeen allmänt umum 一般`,
};

const CATEGORY_OF_WORD = new Map(
  Object.entries(WORDS).flatMap(([category, words]) =>
    words.split(/\s+/).map((word) => [fold(word), category as RowCategory] as const),
  ),
);

/** Undefined where we have nothing near. "Car payment" is no repayment: that takes the whole label. */
export function nearestCategory(label: string): RowCategory | undefined {
  const folded = fold(label);
  if (folded === '') return 'other';
  return (
    CATEGORY_OF_WORD.get(folded) ??
    folded
      .split(/[\s/-]+/)
      .map((word) => CATEGORY_OF_WORD.get(word))
      .find((category) => category !== undefined && category !== 'payment')
  );
}
