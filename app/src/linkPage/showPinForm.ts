import { PIN_LENGTH } from '@sagitta/core/sharing/rules.ts';
import { t } from 'i18next';
import { createElement } from './elements.ts';
import { RefusalError, type LinkClient } from './LinkClient.ts';
import { showBrandedPage } from './showBrandedPage.ts';

export function showPinForm(
  client: LinkClient,
  onUnlocked: () => void,
  onLocked: () => void,
): void {
  const input = createElement('input', {
    inputmode: 'numeric',
    autocomplete: 'one-time-code',
    'aria-label': t('sharing.links.pin'),
    'aria-describedby': 'pin-error',
  });
  const errorText = createElement('p', {
    id: 'pin-error',
    class: 'error',
    role: 'alert',
  });
  const button = createElement(
    'button',
    { class: 'primary' },
    t('linkPage.open'),
  );
  const form = createElement('form', {}, input, errorText, button);

  async function submitPin(): Promise<void> {
    const pin = input.value.normalize('NFKC').replace(/\D/g, '');
    if (pin.length !== PIN_LENGTH) {
      errorText.textContent = t('linkPage.pinLength', { count: PIN_LENGTH });
      return;
    }
    button.disabled = true;
    try {
      await client.unlockLink(pin);
      onUnlocked();
    } catch (error) {
      const count =
        error instanceof RefusalError ? error.details?.count : undefined;
      if (count === 0) onLocked();
      errorText.textContent =
        typeof count === 'number'
          ? t('errors.link_pin_incorrect', { count })
          : t('linkPage.failed');
      input.select();
    } finally {
      button.disabled = false;
    }
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void submitPin();
  });
  showBrandedPage(
    createElement('h1', {}, t('linkPage.pinTitle')),
    createElement('p', { class: 'secondary' }, t('errors.link_pin_required')),
    form,
  );
  input.focus();
}
