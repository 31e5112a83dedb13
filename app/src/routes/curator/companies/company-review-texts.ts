import { companyTexts } from '../../../shared/companies/company-texts';

export const companyReviewTexts = {
  ...companyTexts,
  in_review: { en: 'Waiting', ru: 'Ждут проверки' },
  returned: { en: 'Returned', ru: 'Возвращены' },
  verifiedOnes: { en: 'Verified', ru: 'Проверены' },
  empty: { en: 'No companies here', ru: 'Здесь нет компаний' },
  emptyText: {
    en: 'A company joins the queue when its admin sends documents for verification.',
    ru: 'Компания попадает в очередь, когда её администратор отправляет документы на проверку.',
  },
  advice: {
    en: 'Anybody can claim an INN. Verify only if the documents name this company and show that one of its admins may act for it.',
    ru: 'Указать ИНН может кто угодно. Подтверждайте, только если документы относятся к этой компании и дают одному из администраторов право действовать от её имени.',
  },
  noRegistry: {
    en: 'There is no entry from the state register here. Check the INN at egrul.nalog.ru.',
    ru: 'Сведений из госреестра здесь нет. Проверьте ИНН на egrul.nalog.ru.',
  },
  namesakes: { en: 'The same INN is claimed by', ru: 'Тот же ИНН указали' },
  admins: { en: 'Admins', ru: 'Администраторы' },
  documents: { en: 'Documents', ru: 'Документы' },
  verify: { en: 'Verify', ru: 'Подтвердить' },
  wasVerified: { en: 'Company verified', ru: 'Компания подтверждена' },
  return: { en: 'Return', ru: 'Вернуть' },
  takeBack: { en: 'Take the mark back', ru: 'Снять отметку' },
  remark: { en: 'Remark for the company', ru: 'Замечание для компании' },
  wasReturned: { en: 'Remark sent', ru: 'Замечание отправлено' },
};
