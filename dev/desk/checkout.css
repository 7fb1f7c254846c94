.checkout {
  max-width: min(360px, 100vw - 32px);
  margin: 15vh auto;
  padding: 24px;
  gap: 12px;
  font-size: 15px;
  text-align: center;
}
.checkout .amount {
  font-size: 36px;
  font-weight: 800;
}
.checkout button {
  height: 52px;
  border-radius: 12px;
  font-size: 16px;
}
