@import url('../unfold/fonts/inter/styles.css');

.link { display: block; margin-top: 16px; color: #1b5fd6; font-weight: 600; text-align: center; text-decoration: none; }
.errorlist.nonfield { margin-top: 16px; padding: 12px; border-radius: 10px; background: #fee2e2; }
