@import './theme.css';
@import './base.css';
@import './layout.css';
@import './controls.css';
@import './content.css';
