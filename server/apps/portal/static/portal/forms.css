.portal-button { display: inline-flex; align-items: center; height: 38px; padding: 0 14px; border: 1px solid var(--color-base-300); border-radius: 8px; background: #fff; color: var(--portal-text); font-weight: 500; white-space: nowrap; cursor: pointer; }
.portal-button:hover { filter: brightness(0.95); }
.portal-button:not([href]):is(a) { opacity: 0.45; pointer-events: none; }
.portal-button.primary { border-color: transparent; background: var(--portal-accent); color: #fff; }
.portal-button.danger { border-color: transparent; background: var(--portal-danger); color: #fff; }

.portal-fields { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; padding: 16px; }
.portal-fields > * { grid-column: 1 / -1; min-width: 0; }
.portal-fields > :is([data-field='code'], [data-field='form'], [data-field='number'], [data-field='mode'], [data-field='carrier_ref'], [data-field='eta'], [data-field='destination_lat'], [data-field='destination_lng'], [data-field='quantity'], [data-field='unit']) { grid-column: auto; }
.portal-label { display: block; margin-bottom: 6px; font-weight: 600; }
.portal-help, .portal-fields .errorlist { margin-top: 6px; color: var(--portal-secondary); font-size: 13px; }
.portal-fields .errorlist { color: var(--portal-danger); font-weight: 600; }

.portal-form :is(input:not([type='checkbox'], .select2-search__field), select:not(.select2-hidden-accessible), textarea) { width: 100%; min-height: 38px; padding: 7px 12px; border: 1px solid var(--color-base-300); border-radius: 8px; background-color: #fff; }
.portal-form select:not(.select2-hidden-accessible) { padding-right: 32px; background: url('chevron.svg') no-repeat right 10px center; appearance: none; }
.portal-form :is(input:not(.select2-search__field), select, textarea):focus { outline: 2px solid var(--portal-accent); outline-offset: -1px; }
.portal-form [aria-invalid='true'] { border-color: var(--portal-danger) !important; }
.portal-form input[type='checkbox'] { width: 16px; height: 16px; margin-right: 6px; accent-color: var(--portal-accent); vertical-align: -3px; appearance: auto; }
.portal-form ::file-selector-button { margin-right: 12px; color: var(--portal-accent); font-weight: 600; cursor: pointer; }
.portal-form .select2-container { max-width: none !important; }
.portal-form .select2-container, .portal-form .select2-selection { border-color: var(--color-base-300) !important; box-shadow: none !important; }
.portal-submit { position: sticky; bottom: 0; margin: -12px 0; padding: 12px 0; background: #fff; }
.portal-search { display: flex; gap: 8px; max-width: 480px; }

.portal-rows { width: 100%; margin-bottom: 4px; }
.portal-rows th { padding-bottom: 4px; color: var(--portal-secondary); font-size: 12px; font-weight: 600; text-align: left; }
.portal-rows td { padding: 0 8px 8px 0; }
.portal-rows td:has(select) { width: 40%; }
.portal-rows td:last-child { width: 32px; padding-right: 0; }
.portal-rows button { display: grid; place-items: center; width: 32px; height: 38px; color: var(--portal-secondary); cursor: pointer; }
.portal-rows button:hover { color: var(--portal-danger); }
