import { type DocumentLanguage, type DocumentLocale, getDocumentLanguage } from '@/domain/documentOptions';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { type DocumentLabels, getDocumentLabels } from '@/pdf/labels';

/** The owner presses this button, so it stays in the app's language. */
export const OWNER_RETURN_LABEL = 'I have the device back';

const ENGLISH_LABELS = {
  optionalHint: 'Check the items you’d like to add.',
  continueToSign: 'Continue to sign',
  agreement: 'By signing, you accept the items, the total and any terms shown.',
  signerName: 'Your name',
  nameMissing: 'Enter your name.',
  nameTooLong: `Use at most ${MAX_SHORT_TEXT_LENGTH} characters.`,
  signHere: 'Sign here with your finger',
  clear: 'Clear',
  signatureMissing: 'Draw your signature in the box.',
  signatureFull: 'The box is full. Clear it to start again.',
  acceptAndSign: 'Accept and sign',
  saveFailed: 'Couldn’t save. Your signature is still here, so please try again.',
  thankYou: 'Thank you!',
  signed: 'Your signature is saved.',
  handBack: 'Please hand the device back.',
  leaveUnsigned: 'Leave without signing?',
  stay: 'Stay here',
};

type ScreenLabels = Record<keyof typeof ENGLISH_LABELS, string>;
export type SigningLabels = DocumentLabels & ScreenLabels;

const LABELS: Record<DocumentLanguage, ScreenLabels> = {
  en: ENGLISH_LABELS,
  fr: {
    optionalHint: 'Cochez les options que vous souhaitez ajouter.',
    continueToSign: 'Passer à la signature',
    agreement:
      'En signant, vous acceptez les articles, le total et, le cas échéant, les conditions indiquées.',
    signerName: 'Votre nom',
    nameMissing: 'Saisissez votre nom.',
    nameTooLong: `Utilisez au plus ${MAX_SHORT_TEXT_LENGTH} caractères.`,
    signHere: 'Signez ici avec le doigt',
    clear: 'Effacer',
    signatureMissing: 'Tracez votre signature dans le cadre.',
    signatureFull: 'Le cadre est plein. Effacez pour recommencer.',
    acceptAndSign: 'Accepter et signer',
    saveFailed: 'L’enregistrement a échoué. Votre signature est conservée, veuillez réessayer.',
    thankYou: 'Merci\u00a0!',
    signed: 'Votre signature est enregistrée.',
    handBack: 'Veuillez rendre l’appareil.',
    leaveUnsigned: 'Quitter sans signer\u00a0?',
    stay: 'Rester ici',
  },
  de: {
    optionalHint: 'Wählen Sie die Positionen, die Sie hinzufügen möchten.',
    continueToSign: 'Weiter zur Unterschrift',
    agreement:
      'Mit Ihrer Unterschrift nehmen Sie die Positionen, den Gesamtbetrag und etwaige Bedingungen an.',
    signerName: 'Ihr Name',
    nameMissing: 'Geben Sie Ihren Namen ein.',
    nameTooLong: `Verwenden Sie höchstens ${MAX_SHORT_TEXT_LENGTH} Zeichen.`,
    signHere: 'Hier mit dem Finger unterschreiben',
    clear: 'Löschen',
    signatureMissing: 'Unterschreiben Sie im Feld.',
    signatureFull: 'Das Feld ist voll. Löschen Sie es, um neu zu beginnen.',
    acceptAndSign: 'Annehmen und unterschreiben',
    saveFailed: 'Speichern fehlgeschlagen. Ihre Unterschrift ist noch da, bitte versuchen Sie es erneut.',
    thankYou: 'Vielen Dank!',
    signed: 'Ihre Unterschrift ist gespeichert.',
    handBack: 'Bitte geben Sie das Gerät zurück.',
    leaveUnsigned: 'Ohne Unterschrift verlassen?',
    stay: 'Hier bleiben',
  },
  es: {
    optionalHint: 'Marque los conceptos que desea añadir.',
    continueToSign: 'Continuar para firmar',
    agreement: 'Al firmar, acepta los conceptos, el total y, en su caso, las condiciones indicadas.',
    signerName: 'Su nombre',
    nameMissing: 'Escriba su nombre.',
    nameTooLong: `Use como máximo ${MAX_SHORT_TEXT_LENGTH} caracteres.`,
    signHere: 'Firme aquí con el dedo',
    clear: 'Borrar',
    signatureMissing: 'Trace su firma en el recuadro.',
    signatureFull: 'El recuadro está lleno. Bórrelo para empezar de nuevo.',
    acceptAndSign: 'Aceptar y firmar',
    saveFailed: 'No se pudo guardar. Su firma sigue aquí, inténtelo de nuevo.',
    thankYou: '¡Gracias!',
    signed: 'Su firma se ha guardado.',
    handBack: 'Devuelva el dispositivo, por favor.',
    leaveUnsigned: '¿Salir sin firmar?',
    stay: 'Seguir aquí',
  },
};

/** Returns the document's labels together with those of the signing screen. */
export function getSigningLabels(documentLocale: DocumentLocale): SigningLabels {
  return { ...getDocumentLabels(documentLocale), ...LABELS[getDocumentLanguage(documentLocale)] };
}
