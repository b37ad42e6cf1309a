#panel {
  width: 400px;
  max-height: 880px;
  overflow-y: auto;
  color: #111827;
  font: 13px/20px 'Poppins-Regular';
}
#panel section {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fff;
}
#panel h2 {
  margin: 0 0 4px;
  color: #4b5563;
  font: 11px/20px 'Poppins-SemiBold';
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
#panel h3 {
  margin: 8px 0 4px;
  font: 13px/20px 'Poppins-Medium';
}
#panel p {
  margin: 4px 0;
  color: #4b5563;
}
#panel [role='alert'] {
  color: #b91c1c;
}
#panel .control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}
#panel :is(select, input, button) {
  max-width: 220px;
  font: inherit;
  accent-color: #047857;
}
#panel :is(select, button),
#panel ::file-selector-button {
  margin: 2px 4px 2px 0;
  padding: 3px 10px;
  border: 1px solid #d1d5db;
  border-radius: 12px;
  background: #f4f5f7;
  font: inherit;
}
#panel .activity-log {
  max-height: 260px;
  overflow-y: auto;
}
#panel pre {
  margin: 0;
  padding: 8px;
  border-radius: 6px;
  background: #f4f5f7;
  font-size: 11px;
  line-height: 16px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
