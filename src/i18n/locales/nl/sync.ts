import type { Translation } from '../../Translation';
import type { sync as english } from '../en/sync';

export const sync: Translation<typeof english> = {
  title: { icloud: 'Synchronisatie met iCloud', googleDrive: 'Synchronisatie met Google Drive' },
  noAccount: {
    icloud:
      'Alleen op dit apparaat. Log in bij iCloud en zet iCloud Drive aan in de systeeminstellingen.',
    googleDrive: 'Alleen op dit apparaat. Tik om je Google-account te koppelen.',
  },
  synced: {
    icloud: 'Aan. iCloud wisselt wijzigingen uit zodra er verbinding is.',
    googleDrive: 'Bijgewerkt, gecontroleerd om {{time}}',
  },
  outcome: {
    pending: 'Synchroniseren…',
    failed:
      'Synchroniseren lukt niet. Je ankerplaatsen staan veilig op dit apparaat. Tik om het opnieuw te proberen.',
    quotaExceeded:
      'De cloudruimte voor ankerplaatsen is vol. Nieuwe blijven op dit apparaat tot je er een paar verwijdert.',
    newerFormat:
      'Een ander apparaat gebruikt een nieuwere Halftide. Werk deze app bij om die ankerplaatsen te zien.',
    corrupt: 'Gesynchroniseerd, op beschadigde cloudgegevens na. Die zijn niet gewijzigd.',
    unreadable:
      'De cloudgegevens zijn beschadigd en niet gewijzigd. Je ankerplaatsen staan veilig op dit apparaat.',
  },
};
