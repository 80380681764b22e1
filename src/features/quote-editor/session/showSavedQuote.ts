import type { StackParamList, useStackNavigation } from '@/navigation/routes';

/** Leaves the editor after a save. The stack never gets a second detail screen of the same quote. */
export function showSavedQuote(
  navigation: ReturnType<typeof useStackNavigation>,
  detailParams: StackParamList['QuoteDetail'],
): void {
  const { routes } = navigation.getState();
  // A new quote, or a resumed draft of another quote, is not the quote that the editor was opened for.
  const [isPreviousForQuote, isEditorForQuote] = routes
    .slice(-2)
    .map(
      ({ params }) => params !== undefined && 'quoteId' in params && params.quoteId === detailParams.quoteId,
    );

  if (isPreviousForQuote && routes.at(-2)?.name === 'QuoteDetail') {
    navigation.popTo('QuoteDetail', detailParams);
  } else if (isEditorForQuote && !detailParams.startSharing) {
    navigation.goBack();
  } else {
    navigation.replace('QuoteDetail', detailParams);
  }
}
