.preview-page {
    display: flex;
    flex: 1;
    gap: 32px;
    justify-content: center;
    align-items: flex-start;
    padding: 24px;
    overflow: auto;
    background: #f7f5ef;
    color: #0f1f24;
    font:
        14px system-ui,
        sans-serif;
}
.preview-page iframe {
    flex: none;
    border: 10px solid #0f1f24;
    border-radius: 48px;
}
.preview-page aside {
    width: 380px;
    padding: 4px 20px 16px;
    border-radius: 12px;
    background: #ffffff;
}
.preview-page h1 {
    color: #264653;
    font-size: 20px;
}
.preview-page label {
    display: flex;
    gap: 12px;
    justify-content: space-between;
    align-items: center;
    min-height: 32px;
}
.preview-page select,
.preview-page input:not([type='checkbox']) {
    flex: none;
    box-sizing: border-box;
    width: 180px;
    padding: 3px;
    font: inherit;
}
