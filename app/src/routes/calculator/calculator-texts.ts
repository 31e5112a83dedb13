import { countEn, countRu } from '#shared/language/plural';

export const calculatorTexts = {
  title: { en: 'Calculator', ru: 'Калькулятор' },
  basic: { en: 'Basic', ru: 'Простой' },
  full: { en: 'With tax and loan', ru: 'С налогами и кредитом' },
  noSale: { en: 'The calculator is for purchases', ru: 'Калькулятор считает доход от покупки' },
  noSaleAdvice: {
    en: 'Open it from premises that are for sale.',
    ru: 'Откройте его из объявления о продаже.',
  },
  findSale: { en: 'Find premises to buy', ru: 'Найти помещение для покупки' },
  area: { en: 'Area', ru: 'Площадь' },
  results: { en: 'Results', ru: 'Результаты' },
  enterRent: { en: 'Enter the rent to see the return.', ru: 'Укажите аренду, чтобы увидеть доходность.' },
  fixInputs: {
    en: 'Correct the marked fields to see the return.',
    ru: 'Исправьте отмеченные поля, чтобы увидеть доходность.',
  },
  profitNote: {
    en: 'The profit leaves out the purchase price: it assumes resale at cost.',
    ru: 'Прибыль не включает цену покупки: считаем, что помещение продадут за те же деньги.',
  },

  purchase: { en: 'Purchase and rent', ru: 'Покупка и аренда' },
  growth: { en: 'Growth, a year', ru: 'Рост за год' },
  resale: { en: 'Resale', ru: 'Продажа в конце срока' },
  resaleBase: {
    en: 'The resale grows from this, whatever price you pay. Left empty, it is the price.',
    ru: 'От неё считается цена продажи, сколько бы вы ни заплатили. Если не указана, равна цене.',
  },
  reletting: { en: 'When the lease ends', ru: 'Когда договор закончится' },
  nextRentBase: {
    en: 'In the first month of the new lease. Left empty, the present rent goes on growing.',
    ru: 'В первый месяц нового договора. Если не указать, нынешняя аренда продолжит расти.',
  },
  leaseEnds: { en: 'Lease ends', ru: 'Конец договора' },
  personalTax: {
    en: 'On the whole rent, as if you had no other income, and on the gain at resale.',
    ru: 'Со всей аренды, как если бы других доходов не было, и с прироста цены при продаже.',
  },
  taxes: { en: 'Taxes', ru: 'Налоги' },
  loan: { en: 'Loan', ru: 'Кредит' },
  deposit: { en: 'Compare with a deposit', ru: 'Сравнение со вкладом' },
  name: { en: 'Scenario name (optional)', ru: 'Название расчёта (необязательно)' },
  knownCosts: { en: 'In the one-time costs, from the listing', ru: 'В разовых затратах, по объявлению' },
  vatOnPrice: {
    en: (percent: number) => `VAT, ${percent}% on the asking price`,
    ru: (percent: number) => `НДС ${percent}\u00a0% к цене объявления`,
  },
  commission: { en: 'Commission', ru: 'Комиссия' },
  tenantPays: {
    en: (rent: string) => `The sitting tenant pays ${rent} a month.`,
    ru: (rent: string) => `Нынешний арендатор платит ${rent} в месяц.`,
  },
  rentsNearby: {
    en: (count: number, range: string) =>
      `Of ${countEn(count, 'similar rent offer')} nearby, the middle half ask ${range} a month for this area.`,
    ru: (count: number, range: string) =>
      `Рядом ${countRu(count, 'похожее предложение', 'похожих предложения', 'похожих предложений')} аренды. В пересчёте на эту площадь обычно просят ${range} в месяц.`,
  },
  useRent: { en: (rent: string) => `Use ${rent}`, ru: (rent: string) => `Подставить ${rent}` },
  noRentsNearby: {
    en: 'There are fewer than five similar rent offers nearby, so we suggest no rent.',
    ru: 'Рядом меньше пяти похожих предложений аренды, поэтому подсказки нет.',
  },

  enterDepositRate: {
    en: 'Enter the deposit rate to see NPV and the highest price worth paying.',
    ru: 'Укажите ставку по вкладу, чтобы увидеть NPV и предельную цену покупки.',
  },
  beatsDeposit: {
    en: (price: string) => `Beats a deposit at any price up to ${price}`,
    ru: (price: string) => `Выгоднее вклада при цене до ${price}`,
  },
  losesToDeposit: {
    en: (price: string) => `A deposit pays more, unless the price falls to ${price}`,
    ru: (price: string) => `Вклад выгоднее, пока цена не опустится до ${price}`,
  },
  neverBeatsDeposit: { en: 'A deposit pays more at any price', ru: 'Вклад выгоднее при любой цене' },
  offer: { en: (price: string) => `Offer ${price}`, ru: (price: string) => `Предложить ${price}` },

  firstYear: { en: 'The first year', ru: 'Первый год' },
  cumulative: { en: 'Cumulative cash flow', ru: 'Накопленный денежный поток' },
  noChart: { en: 'The chart appears once the fields are filled in.', ru: 'График появится, когда вы заполните поля.' },
  withResale: { en: 'The last year includes the resale.', ru: 'В последнем году учтена продажа.' },
  now: { en: 'now', ru: 'сейчас' },
  byYear: { en: 'Year by year', ru: 'По годам' },
  sensitivity: { en: 'IRR at another rent and vacancy', ru: 'IRR при другой аренде и простое' },
  rentByVacancy: { en: 'Rent \\ vacancy', ru: 'Аренда \\ простой' },
  aboveDeposit: { en: 'Bold green beats the deposit.', ru: 'Жирным зелёным выделено то, что выгоднее вклада.' },
  ownCase: { en: 'Your case is framed.', ru: 'В рамке — ваш расчёт.' },
  tenantLeaves: { en: 'The tenant leaves for a year', ru: 'Арендатор съедет на год' },
  emptyYear: { en: 'The empty year', ru: 'Год без арендатора' },
  topUp: { en: 'You pay in that year', ru: 'Придётся доплатить за этот год' },

  toExcel: { en: 'To Excel', ru: 'В Excel' },
  howToSave: { en: 'Update it, or keep both?', ru: 'Обновить или оставить оба?' },
  alreadySaved: {
    en: (name: string) => `“${name}” is already saved. Updating replaces its figures.`,
    ru: (name: string) => `Расчёт «${name}» уже сохранён. При обновлении его данные заменятся.`,
  },
  loanLowered: {
    en: (loan: string) => `Its loan is larger than this whole purchase, so updating lowers the loan to ${loan}.`,
    ru: (loan: string) => `Кредит в нём больше стоимости покупки, поэтому при обновлении уменьшится до ${loan}.`,
  },
  update: { en: 'Update', ru: 'Обновить' },
  saveAsNew: { en: 'Save as new', ru: 'Сохранить новый' },
  saved: { en: 'Scenario saved. It is in My account', ru: 'Расчёт сохранён в кабинете' },
};
