// Asks before leaving a form that was edited and not submitted.
window.addEventListener('load', () => {
  const form = document.querySelector('form.portal-form');
  const serializeForm = () => new URLSearchParams(new FormData(form)).toString();
  const initialValues = serializeForm();
  let isSubmitted = false;

  form.addEventListener('submit', () => {
    isSubmitted = true;
  });
  window.addEventListener('beforeunload', (event) => {
    if (!isSubmitted && serializeForm() !== initialValues) {
      event.preventDefault();
    }
  });
});
