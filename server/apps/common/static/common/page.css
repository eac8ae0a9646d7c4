* { box-sizing: border-box; }
body { margin: 0; padding: 48px 16px; background: #f2f4f7; color: #0c1b33; font: 15px/1.5 Inter, system-ui, sans-serif; }
main { max-width: 420px; margin: 0 auto; padding: 32px 24px; background: #fff; border: 1px solid #e2e4e8; border-radius: 12px; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 24px; font-size: 17px; font-weight: 700; }
h1 { margin: 0 0 8px; font-size: 22px; line-height: 1.25; }
p { margin: 0; color: #60646c; overflow-wrap: anywhere; }
label { display: block; margin: 24px 0 8px; color: #60646c; font-size: 12px; font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; }
input { width: 100%; height: 48px; padding: 0 12px; border: 1px solid #8b8d98; border-radius: 10px; font: inherit; font-size: 16px; }
input:focus { outline: 2px solid #1b5fd6; outline-offset: -1px; }
input[aria-invalid="true"] { border-color: #b91c1c; }
.errorlist { margin: 8px 0 0; padding: 0; color: #b91c1c; font-size: 13px; font-weight: 600; list-style: none; }
.button { display: block; width: 100%; margin-top: 24px; padding: 12px; border: 0; border-radius: 10px; background: #1b5fd6; color: #fff; font: inherit; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
